import { Platform } from 'react-native';

import { registerApp } from '@/components/root/register-app';
import { createDeviceServices } from '@/services/device-services';

import { createBrowserServices } from './browser-services';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createDeviceServices());
