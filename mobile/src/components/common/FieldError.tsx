import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Layout';

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert">
      <Glyph icon={CircleAlert} tone="trash" size={16} />
      <AppText variant="secondary" tone="trash">
        {message}
      </AppText>
    </Row>
  );
}
