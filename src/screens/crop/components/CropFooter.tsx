import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../../components/controls/Button';
import Row from '../../../components/layout/Row';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import InlineError from '../../../components/states/InlineError';
import type { PhotoCrop } from '../../../domain/capture/capture';
import type { CropSubmission } from '../hooks/useCropSubmission';

type CropFooterProps = {
  label: string;
  crops: PhotoCrop[];
  submission: CropSubmission;
  /** A secondary action. */
  children?: ReactNode;
};

export default function CropFooter({
  label,
  crops,
  submission,
  children,
}: CropFooterProps): ReactElement {
  return (
    <ScreenFooter>
      {submission.isError && (
        <InlineError message="Couldn’t prepare the photo. Free up some storage and try again." />
      )}
      <Row style={styles.actions}>
        {children}
        <Button
          label={submission.isPending ? 'Reading…' : label}
          isLoading={submission.isPending}
          isDisabled={crops.length === 0}
          onPress={() => submission.submit(crops)}
          style={styles.primaryAction}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' }, primaryAction: { flexGrow: 1 } });
