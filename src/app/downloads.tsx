export { DownloadsScreen as default } from '@/features/audio/DownloadsScreen';
