import type { Person } from '@tidyround/core';
import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Avatar } from '../components/common/Avatar';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Row } from '../components/common/Layout';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { useBlockCommand, useBlockedUsers } from '../hooks/moderation/useBlocks';
import { space } from '../styles/metrics';

function BlockedUser({ user }: { user: Person }) {
  const { setBlocked, busy } = useBlockCommand();
  return (
    <Card divided>
      <Row wrap gap="none" style={styles.row}>
        <Row style={styles.person}>
          <Avatar username={user.username} size={32} />
          <AppText variant="strong">{user.username}</AppText>
        </Row>
        <Button
          label="Unblock"
          spokenLabel={`Unblock ${user.username}`}
          variant="link"
          compact
          busy={busy}
          onPress={() => setBlocked(user, false)}
        />
      </Row>
    </Card>
  );
}

export function BlockedUsersScreen() {
  return (
    <Screen title="Blocked users" scroll={false}>
      <PagedList
        query={useBlockedUsers()}
        keyOf={user => user.id}
        renderItem={user => <BlockedUser user={user} />}
        header={
          <AppText variant="secondary">
            A blocked person’s notes and photos are folded away for you alone. They are not told,
            and their updates still set a spot’s status.
          </AppText>
        }
        empty={{
          icon: Ban,
          title: 'Nobody is blocked',
          message: 'To block someone, tap the flag on one of their updates.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  person: { flexGrow: 1, flexShrink: 1, paddingVertical: space.s },
});
