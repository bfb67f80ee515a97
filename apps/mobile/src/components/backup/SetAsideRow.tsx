import { reloadAppAsync } from "expo";
import { useSetAtom } from "jotai";
import { confirm } from "@/components/ui/confirm";
import { Row } from "@/components/ui/row";
import { setUserFileAside } from "@/lib/device/user-file";
import { tryWrite } from "@/lib/notify";
import { unlockAtom } from "@/lib/store/journal-lock";

const SET_ASIDE = {
  title: "Set the damaged data aside?",
  message:
    "The file is kept on this device, and the app starts again empty. You can then restore your backup from Settings.",
  action: "Set aside",
};

/** The way out of a database that opens, but is too damaged to merge into. */
export function SetAsideRow() {
  const unlock = useSetAtom(unlockAtom);
  async function setAside() {
    if (
      (await confirm(SET_ASIDE)) &&
      (await unlock()) &&
      (await tryWrite("that change", setUserFileAside))
    ) {
      await reloadAppAsync();
    }
  }
  return (
    <Row
      caption="Then restore into an empty app"
      onPress={setAside}
      title="Set the damaged data aside"
    />
  );
}
