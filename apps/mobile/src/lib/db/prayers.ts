import {
  listPrayerTopics,
  readPrayers,
  readPrayerTopic,
} from "@devotional/library";
import { useQuery } from "@tanstack/react-query";
import { content } from "./content";
import { bookmarkedIdsQuery } from "./marks";
import { useStorage } from "./storage";

export const usePrayerTopics = () =>
  useQuery({
    queryKey: ["prayers", "topics"],
    queryFn: () => listPrayerTopics(content),
  });

export const usePrayerTopic = (topicId: string) =>
  useQuery({
    queryKey: ["prayers", "topic", topicId],
    queryFn: () => readPrayerTopic(content, topicId),
  });

/** The latest first. Its key lies under the bookmarks', so it is reread whenever they change. */
export function useKeptPrayers() {
  const { queryKey, queryFn } = bookmarkedIdsQuery(useStorage());
  return useQuery({
    queryKey: [...queryKey, "prayers"],
    queryFn: async () => readPrayers(content, await queryFn()),
  });
}
