import { useState } from 'react';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import type { ActionMenuOptions, MenuAction } from './overlayStore';
import { SheetFrame } from './SheetFrame';

interface ActionMenuSheetProps {
  options: ActionMenuOptions;
  onClose: (selectedAction: MenuAction | null) => void;
}

export function ActionMenuSheet({ options, onClose }: ActionMenuSheetProps) {
  const [selectedAction, setSelectedAction] = useState<MenuAction | null>(null);

  return (
    <SheetFrame
      visible={!selectedAction}
      title={options.title}
      onClose={() => onClose(selectedAction)}
    >
      <RowGroup>
        {options.actions.map((action, index) => (
          <Row
            key={index}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            leading={action.leading}
            checked={action.checked}
            destructive={action.destructive}
            disabled={action.disabled}
            chevron={false}
            onPress={() => setSelectedAction(action)}
          />
        ))}
      </RowGroup>
    </SheetFrame>
  );
}
