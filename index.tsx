import { registerApp } from '@/components/shell/register-app';
import { createDeviceServices } from '@/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be the base URL of the Ridgecap server');

registerApp(createDeviceServices(apiUrl));
