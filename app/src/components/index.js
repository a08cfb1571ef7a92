export { Avatar } from './Avatar';
export { AddButton, Button, IconButton } from './Button';
export { CameraDialog } from './CameraDialog';
export { Card, RecordCard, Section } from './Card';
export { ConfirmDialog, FormDialog, ReasonDialog } from './Dialogs';
export { EntryCard } from './EntryCard';
export {
  ChoiceField,
  ChoiceInput,
  MultiChoiceField,
  PickerField,
  PillField,
  PillInput,
  SwitchField,
  SwitchInput,
} from './fields/ChoiceFields';
export { DateField, DateInput, DateTimeField } from './fields/DateFields';
export { asField, FieldError, FieldFrame, FormProblems, Input, useFormField } from './fields/Field';
export { Pill, Pills } from './fields/Pills';
export {
  MoneyField,
  MoneyInput,
  NumberField,
  NumberInput,
  PasswordField,
  TextField,
} from './fields/TextFields';
export { FigureRow } from './FigureRow';
export { FigureCard, Grid, Tile } from './Figures';
export { FormScreen, LeaveGuard } from './FormScreen';
export { Change, HistoryEntry } from './HistoryEntry';
export { Icon } from './Icon';
export { Divider, Row, SideBySide, Stack, TwoColumns } from './Layout';
export { ListFilters } from './lists/ListFilters';
export { itemsOf, PagedList, PendingCard } from './lists/PagedList';
export { LiveCamera } from './LiveCamera';
export { Notice, ProgressBar } from './Notice';
export { Photo, Thumbnail } from './Photo';
export { IconRow, KeyValue, LinkRow } from './Rows';
export { Screen } from './Screen';
export { Sheet } from './Sheet';
export { Blank, Failure, Loaded, Loading } from './States';
export { PendingBadge, StatusPill } from './StatusPill';
export { Table } from './Table';
export { TakenPhoto } from './TakenPhoto';
export { Text } from './Text';
export { Titles } from './Titles';
