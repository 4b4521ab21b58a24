import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Text from '../../../components/Text';
import type { LocalDate } from '../../../domain/dates';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, radii } from '../../../styles/theme';

type StreakDayProps = { date: LocalDate; isReviewed: boolean; isToday: boolean };

export default function StreakDay({ date, isReviewed, isToday }: StreakDayProps): ReactElement {
  const styles = useStyles();
  const weekday = format(parseISO(date), 'EEEE');
  const unreviewedColor = isToday ? 'accent' : 'secondaryLabel';

  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}: ${isReviewed ? 'reviewed' : 'not reviewed'}`}
      style={[styles.day, isToday && styles.today, isReviewed && styles.reviewed]}
    >
      <Text
        variant="control"
        color={isReviewed ? 'onAccent' : unreviewedColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {weekday.charAt(0)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    maxWidth: 38,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  today: { borderColor: colors.accent, backgroundColor: colors.card },
  reviewed: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
