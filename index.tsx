import { registerApp } from '@/components/root/register-app';
import { createDeviceServices } from '@/services/device-services';

registerApp(createDeviceServices());
