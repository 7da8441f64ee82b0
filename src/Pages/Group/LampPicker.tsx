import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../Components/Buttons";
import { Field, FieldError } from "../../Components/Field";
import { HorizontalStack, layout } from "../../Components/Layout";
import { PageList } from "../../Components/Page";
import { CheckRow } from "../../Components/Rows";
import { SearchField } from "../../Components/SearchField";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { RANGE_ENDS, type RangeEnd } from "../../Forms/LampRange";
import type { Device } from "../../Lamps/Records";
import { useLampLabel } from "../../Providers/EngineState";
import { counted } from "../../Wording/Phrases";
import type { LampPicking } from "./useLampPicking";

/** In screens' heights. Every key typed can change each row that is mounted. */
const MOUNTED_WINDOW = 3;

interface PickerRowProps {
  device: Device;
  label: string;
  detail?: string;
  isChosen: boolean;
  tick: LampPicking["tick"];
}

const PickerRow = memo(function PickerRow({ device, isChosen, tick, ...row }: PickerRowProps): ReactElement {
  return <CheckRow {...row} chosen={isChosen} onPress={() => tick([device], !isChosen)} />;
});

interface LampPickerProps {
  picking: LampPicking;
  detailOf?: (device: Device) => string;
}

/** A long list of lamps, to choose from by a range of names, by search or one by one. */
export function LampPicker({ picking, detailOf }: LampPickerProps): ReactElement {
  const { range, rangeProblem, listed, chosen, tick } = picking;
  const labelOf = useLampLabel();
  const [focusedEnd, setFocusedEnd] = useState<RangeEnd>();
  const problem = focusedEnd && rangeProblem?.isUnfinished ? undefined : rangeProblem;
  const examples = { From: listed[0]?.name, To: listed.at(-1)?.name };
  const hasAll = listed.every((device) => chosen.has(device));

  const renderLamp = ({ item }: { item: Device }): ReactElement => (
    <PickerRow
      device={item}
      label={labelOf(item)}
      detail={detailOf?.(item)}
      isChosen={chosen.has(item)}
      tick={tick}
    />
  );
  return (
    <PageList data={listed} renderItem={renderLamp} windowSize={MOUNTED_WINDOW}>
      <HorizontalStack>
        {RANGE_ENDS.map((end) => (
          <View key={end} style={layout.fill}>
            <Field
              label={end}
              placeholder={examples[end] && `e.g. ${examples[end]}`}
              autoCapitalize="none"
              returnKeyType="done"
              value={range[end]}
              invalid={problem?.end === end}
              onChangeText={(text) => picking.setRange({ ...range, [end]: text })}
              onFocus={() => setFocusedEnd(end)}
              onBlur={() => setFocusedEnd(undefined)}
            />
          </View>
        ))}
      </HorizontalStack>
      {problem && <FieldError>{problem.text}</FieldError>}
      <SearchField placeholder="Find a lamp" value={picking.search} onChange={picking.setSearch} />
      <HorizontalStack wrap style={styles.count}>
        <ThemedText kind="label" role="status" style={layout.grow}>
          {`${counted(chosen.size, "lamp")} chosen`}
        </ThemedText>
        <Button
          look="link"
          isCompact
          label="All listed"
          disabled={hasAll}
          onPress={() => tick(listed, true)}
        />
        <Button look="link" isCompact label="None" disabled={chosen.size === 0} onPress={picking.clear} />
      </HorizontalStack>
      {listed.length === 0 && <Hint centred>No lamp has that in its name or id.</Hint>}
    </PageList>
  );
}

const styles = StyleSheet.create({ count: { columnGap: 0, marginVertical: -10 } });
