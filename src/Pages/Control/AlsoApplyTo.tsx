import { useState, type ReactElement } from "react";

import { ActionRow, CheckRow } from "../../Components/Rows";
import { lightingOf } from "../../Lamps/Choices";
import type { LightingSetting } from "../../Lamps/Records";
import { orderedGroups, type Site } from "../../Lamps/Site";
import { SETTING_NAMES, someNames } from "../../Wording/Phrases";
import { briefValue } from "../../Wording/ScheduleText";

interface AlsoApplyToProps {
  site: Site;
  setting: LightingSetting;
  ownGroupId: string;
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

/** The other groups that are to get the same. */
export function AlsoApplyTo(props: AlsoApplyToProps): ReactElement | null {
  const { site, setting, ownGroupId, chosenIds, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const others = orderedGroups(site).filter(({ id }) => id !== ownGroupId);
  if (others.length === 0) return null;

  const chosen = others.filter(({ id }) => chosenIds.includes(id));
  const hasAll = chosen.length === others.length;
  return (
    <>
      <ActionRow
        icon="checkbox-multiple-marked-outline"
        label="Also apply to"
        detail={chosen.length > 0 ? someNames(chosen) : undefined}
        aria-expanded={isOpen}
        endIcon={isOpen ? "chevron-up" : "chevron-down"}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && others.length > 1 && (
        <CheckRow
          label="All other groups"
          chosen={hasAll}
          onPress={() => onChange(hasAll ? [] : others.map(({ id }) => id))}
        />
      )}
      {isOpen &&
        others.map((group) => {
          const { value } = lightingOf(site, group, setting);
          const isChosen = chosenIds.includes(group.id);
          return (
            <CheckRow
              key={group.id}
              label={group.name}
              detail={value ? `Now ${briefValue(value)}` : `No ${SETTING_NAMES[setting]} yet`}
              chosen={isChosen}
              onPress={() =>
                onChange(isChosen ? chosenIds.filter((id) => id !== group.id) : [...chosenIds, group.id])
              }
            />
          );
        })}
    </>
  );
}
