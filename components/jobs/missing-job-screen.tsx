import type { ReactNode } from 'react';

import { MessageScreen } from '../shell/message-screen';

export function MissingJobScreen(): ReactNode {
  return (
    <MessageScreen
      heading="Bend not found"
      message="It has been deleted, or was not saved on this phone."
    />
  );
}
