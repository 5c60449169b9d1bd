import type { Game } from '@tracker/core/model';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { coverStore } from '../../platform/coverStore';
import { useLibraryState } from '../../state/library';
import { radius } from '../theme';
import { InitialsTile } from './InitialsTile';

/** Muted, so that a game's tile is not mistaken for a player's color. */
const TILE_COLORS = [
  '#3d6b57',
  '#8c4a36',
  '#3f5f80',
  '#6d4f78',
  '#6f6a35',
  '#2f6a70',
  '#8a4256',
  '#7a5a3a',
] as const;

interface GameCoverProps {
  game: Pick<Game, 'id' | 'name' | 'coverUrl'>;
  size?: number;
}

/** The URI of the photo that the user chose for the game, if any. */
export function useCoverPhotoUri(gameId: string): string | null {
  const key = useLibraryState((state) => state.covers.get(gameId));
  return key === undefined ? null : coverStore.getPhotoUri(key);
}

export function GameCover(props: GameCoverProps): ReactNode {
  return <CoverImage {...props} photoUri={useCoverPhotoUri(props.game.id)} />;
}

/** Shows `photoUri`, else the remote cover if those are enabled, else the game's initials. */
export function CoverImage({
  game,
  photoUri,
  size = 48,
}: GameCoverProps & { photoUri: string | null }): ReactNode {
  const isRemoteEnabled = useLibraryState((state) => state.preferences.areRemoteCoversEnabled);
  const uri = photoUri ?? (isRemoteEnabled ? game.coverUrl : null);
  const colorIndex = Number.parseInt(game.id.slice(-4), 16) % TILE_COLORS.length;
  const color = TILE_COLORS[colorIndex] ?? TILE_COLORS[0];

  // The tile stays underneath, so it shows while the image loads and if it fails.
  return (
    <InitialsTile name={game.name} color={color} size={size} borderRadius={radius.control}>
      {uri !== null && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy={photoUri === null ? 'memory-disk' : 'memory'}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      )}
    </InitialsTile>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.control },
});
