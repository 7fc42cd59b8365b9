import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/overlay/Dialog';

interface LeaveGuardProps {
  title: string;
  message: string;
  leaveLabel?: string;
  /** For a screen that shows its own summary after `onLeave`. */
  keepsScreenOpen?: boolean;
  /** Awaited before the screen closes. */
  onLeave: () => Promise<void>;
}

/** While mounted, asks before the close button, hardware back or an edge swipe closes the screen. */
export function LeaveGuard({
  title,
  message,
  leaveLabel,
  keepsScreenOpen = false,
  onLeave,
}: LeaveGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  const closeDialog = (): void => setBlockedAction(null);

  async function leaveScreen(action: NavigationAction): Promise<void> {
    closeDialog();
    await onLeave();
    if (!keepsScreenOpen) {
      navigation.dispatch(action);
    }
  }

  return (
    blockedAction && (
      <Dialog title={title} message={message} onDismiss={closeDialog}>
        <ButtonRow
          buttons={[
            {
              label: leaveLabel ?? t('common.leave'),
              variant: 'secondary',
              onPress: () => void leaveScreen(blockedAction),
            },
            { label: t('common.stay'), onPress: closeDialog },
          ]}
        />
      </Dialog>
    )
  );
}
