import { latestPhase } from '@turnkey/domain/schedule/describe';
import * as rules from '@turnkey/domain/schedule/stageRules';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/kit/MenuSheet';

export function StageMenu({ schedule, stage, actions, onClose }) {
  const { t } = useTranslation();
  const { stages } = latestPhase(schedule);
  const place = stages.indexOf(stage);
  const isMovable = !rules.whyNotRearrange(stage);
  const moveAfter = (other) => actions.run('moveStage', stage, { afterId: other?.id ?? null });
  const item = (name, icon, onPress) => ({ label: t(`schedule.${name}`), icon, onPress });

  const items = [
    !rules.whyNotComplete(stage, schedule) &&
      item('complete', 'checkmark-circle-outline', () => actions.complete(stage)),
    !rules.whyNotResume(stage) && item('resume', 'play-outline', () => actions.resume(stage)),
    !rules.whyNotReopen(stage, schedule) &&
      item('reopen', 'arrow-undo-outline', () => actions.run('reopenStage', stage)),
    !rules.whyNotShift(stage) &&
      item('shift', 'swap-horizontal-outline', () => actions.open('shift', stage)),
    !rules.whyNotPause(stage, schedule) &&
      item('pause', 'pause-outline', () => actions.open('pause', stage)),
    item(rules.whyNotShift(stage) ? 'rename' : 'edit', 'create-outline', () =>
      actions.open('edit', stage),
    ),
    isMovable &&
      place > rules.firstOpenPlace(schedule, schedule.today) &&
      item('moveUp', 'arrow-up-outline', () => moveAfter(stages[place - 2])),
    isMovable &&
      place < stages.length - 1 &&
      item('moveDown', 'arrow-down-outline', () => moveAfter(stages[place + 1])),
    isMovable && { ...item('delete', 'trash-outline', () => actions.remove(stage)), danger: true },
  ];

  return <MenuSheet title={stage.name} actions={items} onClose={onClose} />;
}
