import { reloadAppAsync } from "expo";
import { confirm } from "@/components/ui/confirm";
import { Row } from "@/components/ui/row";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useWrite } from "@/lib/db/write";
import { setUserFileAside } from "@/lib/device/user-file";

const SET_ASIDE = {
  title: "Set the damaged data aside?",
  message:
    "The file is kept on this device, and the app starts again empty. You can then restore your backup from Settings.",
  action: "Set aside",
};

/** The way out of a database that opens, but is too damaged to merge into. */
export function SetAsideRow() {
  const { unlock } = useJournalLock();
  const { write } = useWrite({
    action: "save that change",
    run: setUserFileAside,
  });
  async function setAside() {
    if ((await confirm(SET_ASIDE)) && (await unlock()) && (await write())) {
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
