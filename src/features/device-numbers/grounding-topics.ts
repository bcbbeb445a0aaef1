import topicRecords from './content/grounding-topics.json';
import type { GroundingTopic } from './device-number-schema';

export const groundingTopics: readonly GroundingTopic[] = topicRecords;
