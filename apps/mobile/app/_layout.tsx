export { RootLayout as default } from '@/features/navigation/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/ErrorScreen';
