import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/ui/row";

export const IN_FULL_LIBRARY = "In the full library";

interface Props {
  caption?: string;
  /** Absent when this edition lacks the text. */
  paragraphId?: string | null;
  title: string;
}

/** Opens a cited text in the Reader. */
export function SourceRow({ title, caption, paragraphId }: Props) {
  const navigation = useNavigation();
  return paragraphId ? (
    <Row
      caption={caption}
      onPress={() => navigation.navigate("Reader", { paragraphId })}
      title={title}
    />
  ) : (
    <Row
      caption={[caption, IN_FULL_LIBRARY].filter(Boolean).join("\n")}
      title={title}
    />
  );
}
