import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';

import type { Mistake } from '../../domain/mistake';
import ListRow from '../controls/ListRow';
import Icon from '../Icon';
import RowGroup from '../layout/RowGroup';
import StoredPhoto from '../photo/StoredPhoto';

type QuestionPhotoProps = { mistake: Mistake; isRevealed: boolean };

/** A photo without masks usually shows the answer, so it starts collapsed when there is text. */
export default function QuestionPhoto({
  mistake: { image, imageMasks, problemText },
  isRevealed,
}: QuestionPhotoProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!image) return null;

  const isCollapsible = imageMasks.length === 0 && problemText !== '';
  if (isCollapsible && !isExpanded && !isRevealed) {
    return (
      <RowGroup>
        <ListRow
          icon={ImageIcon}
          title="Show photo"
          subtitle="It may show the answer"
          trailing={<Icon icon={ChevronDown} size={18} color="secondaryLabel" />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <StoredPhoto
      image={image}
      label="Photo of the problem"
      masks={isRevealed ? [] : imageMasks}
      maskCaption="Covered until you answer"
    />
  );
}
