export { RoadmapScreen as default } from '@/features/assistant/roadmap/RoadmapScreen';
