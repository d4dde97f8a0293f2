export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Button } from './Button';
export { Card } from './Card';
export { Chip } from './Chip';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { FloatingButton } from './FloatingButton';
export { ChoiceField } from './form/ChoiceField';
export { DateField, DateTimeField } from './form/DateField';
export { FormField } from './form/FormField';
export { SelectField } from './form/SelectField';
export { SubmitButton } from './form/SubmitButton';
export { SwitchField } from './form/SwitchField';
export { TextField } from './form/TextField';
export { getUnsavedForms } from './form/unsavedForms';
export { confirmDiscard, useUnsavedChangesGuard } from './form/useUnsavedChangesGuard';
export { GlassSurface } from './GlassSurface';
export { Icon, type IconDefinition } from './Icon';
export { IconButton } from './IconButton';
export { ListFooter } from './ListFooter';
export { Notice } from './Notice';
export { OfflineEditNotice } from './OfflineEditNotice';
export { OverlayHost } from './overlay/OverlayHost';
export {
  confirmAction,
  dismissOverlays,
  hideToast,
  showActionMenu,
  showToast,
  type MenuAction,
} from './overlay/overlayStore';
export { Sheet } from './overlay/Sheet';
export { PageTitle } from './PageTitle';
export { ProgressBar } from './ProgressBar';
export { QueryView } from './QueryView';
export { Row } from './Row';
export { RowAction } from './RowAction';
export { RowGroup } from './RowGroup';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { Section } from './Section';
export { SegmentedControl, type Option } from './SegmentedControl';
export { Stack } from './Stack';
export { BackHeader } from './BackHeader';
export { SummaryStrip } from './SummaryStrip';
export { SwitchRow } from './SwitchRow';
export { ToggleChip } from './ToggleChip';
export { Touchable } from './Touchable';
export { useRefreshControl } from './useRefreshControl';
