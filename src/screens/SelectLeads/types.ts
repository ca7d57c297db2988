export interface BulkActionProps {
  leadIds: string[];
  onApplied(): void;
}

export interface BulkSheetProps extends BulkActionProps {
  onClose(): void;
}
