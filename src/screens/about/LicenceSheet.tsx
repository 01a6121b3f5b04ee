import { LICENCE_TEXTS, type PackageNotice } from './licences';
import { FieldGroup } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { colors } from '../../theme';

interface LicenceSheetProps {
  notice: PackageNotice;
  onClose: () => void;
}

export function LicenceSheet({ notice, onClose }: LicenceSheetProps) {
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={notice.displayName ?? notice.name}>
      <Text>{notice.copyright}</Text>
      {notice.licences.map((licence) => (
        <FieldGroup key={licence} label={licence}>
          <Text variant="caption" color={colors.textSecondary}>
            {LICENCE_TEXTS[licence]}
          </Text>
        </FieldGroup>
      ))}
    </Sheet>
  );
}
