import { type ReactElement, useRef, useState } from 'react';
import { Pressable, type ScrollView, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { lettering, measure, palette } from '@/theme';

import { AppText } from './AppText';
import { controlStyle } from './controlStyle';
import { Icon } from './Icon';
import { Labelled, type LabelProps } from './Labelled';
import { Stack } from './Stack';
import type { Choice } from './Tiles';

interface Props<Value extends string> extends LabelProps {
  choices: (Choice<Value> & { detail?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Keeps the label for screen readers only. */
  bare?: boolean;
}

/** The half row shows that there is more above. */
const ROWS_BEFORE_CHOICE = 1.5;

const OpenIcon = (): ReactElement => <Icon name="chevron-down" />;
const CloseIcon = (): ReactElement => <Icon name="chevron-up" />;

/** The list opens in the page's flow: Android drops touches on a list that overhangs its parent. */
export function Dropdown<Value extends string>(props: Props<Value>): ReactElement {
  const { choices, value, onChange, bare, ...label } = props;
  const [open, setOpen] = useState(false);
  const current = choices.find((choice) => choice.value === value);
  const list = useRef<ScrollView>(null);
  // The library's own scroll starts late, and would move the list under a thumb.
  const scrollViewProps = {
    ref: list,
    onContentSizeChange(_: number, height: number): void {
      const rowsAbove = choices.findIndex((choice) => choice === current) - ROWS_BEFORE_CHOICE;
      list.current?.scrollTo({
        y: Math.max(0, (rowsAbove * height) / choices.length),
        animated: false,
      });
    },
  };
  const picker = (
    <DropDownPicker<Value>
      open={open}
      setOpen={setOpen}
      items={choices}
      value={current?.value ?? null}
      setValue={() => undefined}
      placeholder="Choose"
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      scrollViewProps={scrollViewProps}
      maxHeight={measure.control * 5.6}
      props={{
        // TouchableOpacity does not pass `role` on.
        accessibilityRole: 'button',
        'aria-label': `${label.label}: ${current?.label ?? 'Choose'}`,
        'aria-expanded': open,
      }}
      labelProps={{ numberOfLines: 1, maxFontSizeMultiplier: 1.4 }}
      style={styles.box}
      arrowIconContainerStyle={styles.arrow}
      textStyle={styles.text}
      dropDownContainerStyle={styles.list}
      ArrowDownIconComponent={OpenIcon}
      ArrowUpIconComponent={CloseIcon}
      renderListItem={({ item, isSelected }) => {
        const choice = item as (typeof choices)[number];
        return (
          <Pressable
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => {
              setOpen(false);
              onChange(choice.value);
            }}
            style={({ pressed }) => [
              styles.item,
              pressed && styles.pressed,
              isSelected && styles.chosen,
            ]}
          >
            <AppText look="strong" tint={isSelected ? 'onFeature' : 'text'}>
              {choice.label}
            </AppText>
            {choice.detail ? (
              <AppText look="small" tint={isSelected ? 'quietOnFeature' : 'quiet'}>
                {choice.detail}
              </AppText>
            ) : null}
          </Pressable>
        );
      }}
    />
  );
  return bare ? (
    <Stack grow={label.grow}>{picker}</Stack>
  ) : (
    <Labelled {...label}>{picker}</Labelled>
  );
}

const styles = StyleSheet.create({
  box: { ...controlStyle, paddingRight: 8 },
  arrow: { marginLeft: 0 },
  text: { ...lettering.card, fontSize: 16, color: palette.text },
  list: { ...controlStyle, paddingHorizontal: 0, position: 'relative', top: 0, borderTopWidth: 0 },
  item: {
    minHeight: measure.control,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  pressed: { backgroundColor: palette.inset },
  chosen: { backgroundColor: palette.feature },
});
