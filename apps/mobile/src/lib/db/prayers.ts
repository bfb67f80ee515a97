import { listPrayerTopics, readPrayerTopic } from "@devotional/library";
import { skipToken, useQuery } from "@tanstack/react-query";
import { content } from "./content";

export const usePrayerTopics = () =>
  useQuery({
    queryKey: ["prayers", "topics"],
    queryFn: () => listPrayerTopics(content),
  });

export const usePrayerTopic = (topicId?: string) =>
  useQuery({
    queryKey: ["prayers", "topic", topicId],
    queryFn: topicId ? () => readPrayerTopic(content, topicId) : skipToken,
  });
