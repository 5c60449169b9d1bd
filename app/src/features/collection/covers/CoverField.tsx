import type { Game } from '@tracker/core/model';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { createJpegDataUri } from '../../../platform/jpegDataUri';
import { type CoverPickResult, pickCoverPhoto } from '../../../platform/pickCoverPhoto';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { Field } from '../../../ui/fields/Field';
import { Notice } from '../../../ui/layout/Notice';
import { Row } from '../../../ui/layout/Row';
import { CoverImage, useCoverPhotoUri } from '../../../ui/records/GameCover';
import { useSingleFlight } from '../../../ui/useSingleFlight';
import type { CoverEdit } from './coverEdit';

const UNREADABLE_MESSAGE = "That photo couldn't be read. Try a JPEG or PNG.";
const PERMISSION_DENIED_MESSAGE =
  "Photo access is off. To choose a cover, allow Photos for this app in your device's Settings. You can still save the game without one.";

interface CoverFieldProps {
  game: Pick<Game, 'id' | 'name' | 'coverUrl'>;
  value: CoverEdit;
  onChange: (edit: CoverEdit) => void;
}

export function CoverField({ game, value, onChange }: CoverFieldProps): ReactNode {
  const photoUri = getPreviewUri(value, useCoverPhotoUri(game.id));
  const [lastResult, setLastResult] = useState<CoverPickResult['kind']>();

  const choosePhoto = useSingleFlight(async () => {
    const result = await pickCoverPhoto();
    setLastResult(result.kind);
    if (result.kind === 'picked') onChange({ kind: 'replace', jpegBase64: result.jpegBase64 });
  });

  return (
    <Field label="Cover photo" error={lastResult === 'unreadable' ? UNREADABLE_MESSAGE : undefined}>
      <Row gap="md">
        <CoverImage game={game} photoUri={photoUri} size={64} />
        <Button
          mode="outlined"
          icon="image"
          label={photoUri === null ? 'Choose photo' : 'Change photo'}
          onPress={choosePhoto}
          style={styles.button}
        />
        {photoUri !== null && (
          <IconButton
            icon="trash"
            label="Remove photo"
            onPress={() => onChange({ kind: 'remove' })}
          />
        )}
      </Row>
      {lastResult === 'permission-denied' && (
        <Notice tone="warning" message={PERMISSION_DENIED_MESSAGE}>
          <Button label="Open Settings" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </Field>
  );
}

function getPreviewUri(edit: CoverEdit, storedUri: string | null): string | null {
  if (edit.kind === 'replace') return createJpegDataUri(edit.jpegBase64);
  return edit.kind === 'keep' ? storedUri : null;
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
