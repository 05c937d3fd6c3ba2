export { Badge, type BadgeProps } from './basics/Badge';
export { Icon, type IconName } from './basics/Icon';
export { Picture } from './basics/Picture';
export { getSpeciesPicture, type PictureName, PICTURES } from './basics/pictures';
export { Column, Row } from './basics/Stack';
export { Text } from './basics/Text';
export { Avatar, getTileStyle, IconTile, PictureTile } from './basics/Tile';
export { BarChart } from './charts/BarChart';
export { LineChart } from './charts/LineChart';
export { ActionGrid, ActionTile } from './controls/ActionTile';
export { Button, type ButtonProps } from './controls/Button';
export { Checkbox, SelectionMark } from './controls/Checkbox';
export { Chip, ChipGroup, ChipRow, type Option } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { inputStyles } from './controls/inputStyles';
export { OptionCards } from './controls/OptionCards';
export { SearchField } from './controls/SearchField';
export { Stepper } from './controls/Stepper';
export { Toggle } from './controls/Toggle';
export { Touchable } from './controls/Touchable';
export { ErrorBoundary } from './feedback/ErrorBoundary';
export { LoadedScreen } from './feedback/LoadedScreen';
export { Notice } from './feedback/Notice';
export { ProgressBar } from './feedback/ProgressBar';
export { QueryView } from './feedback/QueryView';
export { ListSkeleton, Skeleton, SkeletonBlock } from './feedback/Skeleton';
export {
  EmptyState,
  ErrorState,
  NeedsInternet,
  NoResults,
  PermissionDenied,
} from './feedback/states';
export { StatusStrip } from './feedback/StatusStrip';
export { ChoiceField, SelectField, SwitchField } from './forms/choiceFields';
export { DateField, DateInput, TimeField } from './forms/dateFields';
export { useDial } from './feedback/useDial';
export { FieldFrame } from './forms/FieldFrame';
export { FormCard } from './forms/FormCard';
export { FormScreen } from './forms/FormScreen';
export { Input } from './forms/Input';
export { PickerInput } from './forms/PickerInput';
export { SuggestionField } from './forms/SuggestionField';
export { MoneyField, NumberField, PhoneField, TextField } from './forms/textFields';
export { UnsavedChangesGuard } from './forms/UnsavedChangesGuard';
export { type FieldProps, useField } from './forms/useField';
export { useZodForm } from './forms/useZodForm';
export { Card, Divider } from './layout/Card';
export { Hero } from './layout/Hero';
export { Screen } from './layout/Screen';
export { SectionLabel } from './layout/SectionLabel';
export { Stat, StatRow } from './layout/StatRow';
export { TabBar } from './layout/TabBar';
export { CardList } from './lists/CardList';
export { CardSegment, ListCard } from './lists/ListCard';
export { KeyValueRow, ListRow, type ListRowProps, SwitchRow } from './lists/ListRow';
export { type SwipeAction, SwipeList } from './lists/SwipeList';
export { useShowMore } from './lists/useShowMore';
export { useActionSheet, useConfirm } from './overlays/dialogs';
export { SelectSheet } from './overlays/SelectSheet';
export { Sheet } from './overlays/Sheet';
export { SheetHost } from './overlays/SheetHost';
export { useToast } from './overlays/Toast';
export { UiProvider } from './UiProvider';
export { useAppFonts } from './useAppFonts';
