import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { toggleState } from '@/components/toggleState';
import { Touch } from '@/components/Touch';
import { longDate, longMonth, WEEKDAYS } from '@/lib/fields/dateText';
import { theme } from '@/theme/theme';

// Always six, so that the arrows stay under the thumb from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

type Props = { chosen?: Date; today: Date; onChoose(day: Date): void };

export function Calendar({ chosen, today, onChoose }: Props) {
  const start = chosen ?? today;
  const [monthsMoved, setMonthsMoved] = useState(0);
  const first = new Date(start.getFullYear(), start.getMonth() + monthsMoved, 1);
  const move = (months: number) => () => setMonthsMoved(monthsMoved + months);

  function cell(position: number) {
    const day = new Date(first.getFullYear(), first.getMonth(), position - first.getDay() + 1);
    if (day.getMonth() !== first.getMonth()) return <View key={position} style={styles.day} />;
    const name = longDate(day);
    const isChosen = chosen !== undefined && name === longDate(chosen);
    const tone = day.getDay() === 0 ? 'error' : 'ink';
    return (
      <Touch
        key={position}
        aria-label={name}
        {...toggleState(isChosen)}
        style={[styles.day, name === longDate(today) && styles.today, isChosen && styles.chosen]}
        repeatable={false}
        onPress={() => onChoose(day)}
      >
        <AppText tone={isChosen ? 'onFill' : tone}>{day.getDate()}</AppText>
      </Touch>
    );
  }

  return (
    <Bar>
      <View style={styles.line}>
        <IconButton icon="play-back-outline" tone="softInk" label="이전 해" repeatable onPress={move(-12)} />
        <IconButton icon="chevron-back" label="이전 달" repeatable onPress={move(-1)} />
        <AppText look="title" aria-live="polite" style={styles.centred}>
          {longMonth(first)}
        </AppText>
        <IconButton icon="chevron-forward" label="다음 달" repeatable onPress={move(1)} />
        <IconButton
          icon="play-forward-outline"
          tone="softInk"
          label="다음 해"
          repeatable
          onPress={move(12)}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} look="caption" tone="softInk" style={styles.centred}>
            {weekday}
          </AppText>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={styles.line}>
          {WEEKDAYS.map((_, weekday) => cell(week * 7 + weekday))}
        </View>
      ))}
      <Button label="오늘" onPress={() => onChoose(today)} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginBottom: 2 },
  centred: { flex: 1, textAlign: 'center' },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.target,
    alignItems: 'center',
    borderRadius: theme.corner.round,
  },
  today: { backgroundColor: theme.color.brandTint },
  chosen: { backgroundColor: theme.color.brand },
});
