import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../Button';
import { BottomBar } from '../layout/BottomBar';

/** A form's footer with one button, which is disabled with a reason while offline. */
export function SubmitBar(buttonProps: ButtonProps): ReactElement {
  return (
    <BottomBar>
      <Button needsConnection {...buttonProps} />
    </BottomBar>
  );
}
