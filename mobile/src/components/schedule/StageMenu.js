import { isUnfinished } from '@turnkey/domain/schedule/describe';
import * as rules from '@turnkey/domain/schedule/stageRules';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/kit/MenuSheet';

export function StageMenu({ schedule, stage, actions, onClose }) {
  const { t } = useTranslation();
  const item = (name, icon, onPress) => ({ label: t(`schedule.${name}`), icon, onPress });

  const items = [
    !rules.whyNotComplete(stage, schedule) &&
      item('complete', 'checkmark-circle-outline', () => actions.complete(stage)),
    !rules.whyNotResume(stage) && item('resume', 'play-outline', () => actions.resume(stage)),
    !rules.whyNotReopen(stage, schedule) &&
      item('reopen', 'arrow-undo-outline', () => actions.run('reopenStage', stage)),
    !rules.whyNotShift(stage) &&
      item('shift', 'swap-horizontal-outline', () => actions.shift(stage)),
    !rules.whyNotPause(stage) && item('pause', 'pause-outline', () => actions.open('pause', stage)),
    isUnfinished(stage)
      ? item('editPlan', 'create-outline', actions.editPlan)
      : item('rename', 'create-outline', () => actions.open('rename', stage)),
  ];

  return <MenuSheet title={stage.name} actions={items} onClose={onClose} />;
}
