import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/ui/row";
import type { Law } from "@/lib/db/obligatory-prayers";

/** Cites a point of law, and opens its text where the edition holds it. */
export function LawRow({ title, citation, paragraphId }: Law) {
  const navigation = useNavigation();
  return paragraphId ? (
    <Row
      caption={citation}
      onPress={() => navigation.navigate("Reader", { paragraphId })}
      title={title}
    />
  ) : (
    <Row caption={`${citation} · In the full library`} title={title} />
  );
}
