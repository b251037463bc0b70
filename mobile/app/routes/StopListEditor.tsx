import { moveStop } from '@carreta/domain/rules/stopEdits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/cards/Avatar';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { Sheet } from '../../components/dialogs/Sheet';
import { Column } from '../../components/layout/Row';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Icon, type IconName } from '../../components/text/Icon';
import type { StopCustomer } from '../../services/queries/routeQueries';
import { SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';

/** The vertical movement that starts a drag. Without it the list would capture the iOS back swipe. */
const DRAG_ACTIVATION_DISTANCE = 12;

interface StopAction {
  name: string;
  label: string;
  icon: IconName;
  run(): void;
}

interface EditableStopRowProps {
  customer: StopCustomer;
  stopNumber: number;
  actions: StopAction[];
  isDragged: boolean;
  onPress(): void;
  onDragStart(): void;
}

function EditableStopRow({
  customer,
  stopNumber,
  actions,
  isDragged,
  onPress,
  onDragStart,
}: EditableStopRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isEmphasized={isDragged} style={styles.stop}>
      <Touchable
        aria-label={`${stopNumber}. ${customer.name}`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find((action) => action.name === nativeEvent.actionName)?.run()
        }
        onPress={onPress}
        onLongPress={onDragStart}
        style={styles.flexible}
      >
        <ListRow leading={<Avatar text={String(stopNumber)} />} title={customer.name} />
      </Touchable>
      <Pressable
        role="button"
        aria-label={t('routes.form.drag', { name: customer.name })}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" />
      </Pressable>
    </Card>
  );
}

interface StopListEditorProps {
  customers: StopCustomer[];
  /** Scrolls with the stops. */
  header: ReactNode;
  onChange(customers: StopCustomer[]): void;
}

/** Reorders stops by dragging. A tap on a stop, or a screen reader's actions, offers the same moves. */
export function StopListEditor({ customers, header, onChange }: StopListEditorProps): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = customers.findIndex((customer) => customer.id === selectedId);
  const selectedCustomer = customers[selectedIndex];

  function buildActions(index: number): StopAction[] {
    const lastIndex = customers.length - 1;
    const moves = [
      { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1, isAvailable: index > 0 },
      { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1, isAvailable: index < lastIndex },
      { name: 'moveFirst', icon: 'arrow-collapse-up', toIndex: 0, isAvailable: index > 1 },
      {
        name: 'moveLast',
        icon: 'arrow-collapse-down',
        toIndex: lastIndex,
        isAvailable: index < lastIndex - 1,
      },
    ] as const;
    return [
      ...moves
        .filter((move) => move.isAvailable)
        .map(({ name, icon, toIndex }) => ({
          name,
          icon,
          label: t(`routes.form.${name}`),
          run: () => onChange(moveStop(customers, index, toIndex)),
        })),
      {
        name: 'remove',
        icon: 'map-marker-remove-outline',
        label: t('routes.form.remove'),
        run: () => onChange(customers.filter((_customer, otherIndex) => otherIndex !== index)),
      },
    ];
  }

  function runAction(action: StopAction): void {
    setSelectedId(null);
    action.run();
  }

  return (
    <>
      <DraggableFlatList
        data={customers}
        keyExtractor={(customer) => customer.id}
        renderItem={({ item, drag, isActive }) => {
          const index = customers.findIndex((customer) => customer.id === item.id);
          return (
            <EditableStopRow
              customer={item}
              stopNumber={index + 1}
              actions={buildActions(index)}
              isDragged={isActive}
              onPress={() => setSelectedId(item.id)}
              onDragStart={drag}
            />
          );
        }}
        onDragEnd={({ data }) => onChange(data)}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        ListEmptyComponent={
          <Banner
            tone="neutral"
            icon="map-marker-plus-outline"
            title={t('routes.noStopsTitle')}
            message={t('routes.noStopsMessage')}
          />
        }
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.flexible}
        style={styles.flexible}
        contentContainerStyle={styles.content}
      />
      {selectedCustomer && (
        <Sheet
          title={selectedCustomer.name}
          subtitle={t('routes.stopPosition', { number: selectedIndex + 1, total: customers.length })}
          onClose={() => setSelectedId(null)}
        >
          <RowGroup>
            {buildActions(selectedIndex).map((action) => (
              <ListRow
                key={action.name}
                icon={action.icon}
                title={action.label}
                hasChevron={false}
                onPress={() => runAction(action)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  stop: { flexDirection: 'row', gap: 0, padding: 0, marginBottom: spacing.sm },
  handle: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
