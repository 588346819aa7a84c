import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '@/components/shell/register-app';
import { createDeviceServices } from '@/services/device';
import { createFakePushGateway } from './fake-push-gateway';
import { createPreviewServices } from './preview/services';

const API_PORT = 3000;

// On a phone, the API is on the machine that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:${API_PORT}`;
const services = Platform.OS === 'web' ? createPreviewServices(apiUrl) : createDeviceServices(apiUrl);

registerApp({ ...services, pushGateway: createFakePushGateway('granted') });
