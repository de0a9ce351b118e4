export { TranscriptEditorScreen as default } from '@/features/admin/review/TranscriptEditorScreen';
