import type { ReactNode } from 'react';

import { useLibraryState } from '../../state/library';
import { useCommand } from '../../state/useCommand';
import { SwitchRow } from '../../ui/controls/SwitchRow';

export function RemoteCoversSwitch(): ReactNode {
  const isEnabled = useLibraryState((state) => state.preferences.areRemoteCoversEnabled);
  const runCommand = useCommand();
  return (
    <RemoteCoversRow
      value={isEnabled}
      onChange={(value) =>
        runCommand(({ draft }) => {
          draft.preferences.areRemoteCoversEnabled = value;
        })
      }
    />
  );
}

export function RemoteCoversRow(props: {
  value: boolean;
  onChange: (value: boolean) => unknown;
}): ReactNode {
  return (
    <SwitchRow
      label="Show covers from BoardGameGeek"
      description="For imported games. BoardGameGeek sees which covers this device asks for."
      {...props}
    />
  );
}
