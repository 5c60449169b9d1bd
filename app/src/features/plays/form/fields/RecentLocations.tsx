import { listRecentLocations } from '@tracker/core/playForm';
import { getNameKey } from '@tracker/core/rules';
import { memo, type ReactNode } from 'react';

import { useLibraryView } from '../../../../state/library';
import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { usePlayFormContext } from '../state/contexts';

interface RecentLocationsProps {
  location: string;
}

export const RecentLocations = memo(function RecentLocations({
  location,
}: RecentLocationsProps): ReactNode {
  const { updateValues } = usePlayFormContext();
  const recentLocations = useLibraryView().derive(listRecentLocations);
  if (recentLocations.length === 0) return null;

  return (
    <ChipRow isScrollable role="group" aria-label="Recent locations">
      {recentLocations.map((recentLocation) => {
        const isSelected = getNameKey(recentLocation) === getNameKey(location);
        return (
          <Chip
            key={recentLocation}
            role="checkbox"
            label={recentLocation}
            icon={isSelected ? 'check' : 'map-pin'}
            isSelected={isSelected}
            onPress={() =>
              updateValues((values) => ({ ...values, location: isSelected ? '' : recentLocation }))
            }
          />
        );
      })}
    </ChipRow>
  );
});
