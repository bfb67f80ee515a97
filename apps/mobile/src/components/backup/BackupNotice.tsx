import Archive from "lucide-react-native/icons/archive";
import { Banner } from "@/components/ui/banner";
import { useToday } from "@/hooks/useMoment";
import { useIsBackupDue } from "@/lib/db/backup";
import { CHECK_DOWNLOAD, useMakeBackup } from "./useMakeBackup";

const DUE = {
  title: "Some of your writing is in no backup",
  caption: "Make a backup",
};

/** One quiet row, while writing over 30 days old is in no backup. */
export function BackupNotice() {
  const isDue = useIsBackupDue(useToday());
  const { isBusy, save, checkDownload } = useMakeBackup();
  const { title, caption } = checkDownload ? CHECK_DOWNLOAD : DUE;
  return isDue ? (
    <Banner
      icon={Archive}
      message={caption}
      onPress={() => isBusy || (checkDownload ?? save)()}
      title={title}
    />
  ) : null;
}
