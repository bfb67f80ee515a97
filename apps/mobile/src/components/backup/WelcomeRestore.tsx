import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useSaveSettings } from "@/lib/db/settings";
import { RestoreProblem, RestoreReview } from "./RestoreReview";
import { useRestore } from "./useRestore";

/** A backup's settings answer all that onboarding asks, so taking them ends it. */
export function WelcomeRestore() {
  const saveSettings = useSaveSettings();
  const restore = useRestore(() => saveSettings({ onboarded: true }));
  const { pending, problem } = restore;
  return (
    <>
      <Button
        disabled={restore.isBusy}
        label="Restore a backup"
        onPress={restore.choose}
        variant="plain"
      />
      {pending || problem ? (
        <Sheet isOpen onClose={restore.cancel} title="Restore a backup">
          {pending ? (
            <RestoreReview pending={pending} restore={restore} />
          ) : (
            <RestoreProblem restore={restore} />
          )}
        </Sheet>
      ) : null}
    </>
  );
}
