import type { ReactElement } from 'react';

import Button from '../../../components/controls/Button';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import Text from '../../../components/Text';
import { formatCount } from '../../../lib/format';

type StartPracticeFooterProps = {
  matchCount: number;
  cardCount: number;
  isStarting: boolean;
  onStart(): void;
};

export default function StartPracticeFooter({
  matchCount,
  cardCount,
  isStarting,
  onStart,
}: StartPracticeFooterProps): ReactElement {
  const hasMatches = matchCount > 0;

  return (
    <ScreenFooter>
      <Text aria-live="polite" variant="caption" color="secondaryLabel" align="center">
        {hasMatches
          ? `${formatCount(matchCount, 'match', 'matches')}. Your schedule won’t change.`
          : 'No matches. Try a wider choice.'}
      </Text>
      <Button
        label={hasMatches ? `Practice ${formatCount(cardCount, 'mistake')}` : 'Nothing to practice'}
        isDisabled={!hasMatches}
        isLoading={isStarting}
        onPress={onStart}
      />
    </ScreenFooter>
  );
}
