import {
  selectSoundRules,
  updateSoundRules,
  type SoundRule,
  type SoundRulesState,
} from '../../../entities/sound-rule';
import type { AppThunk } from '../../../shared/store';

export function getRuleKey({ type, level, priority }: SoundRule): string {
  return [type, level, priority].join();
}

/** Deletes the files of `candidates` that no stored rule uses. */
export function deleteUnusedFiles(
  candidates: Pick<SoundRule, 'file'>[],
): AppThunk<SoundRulesState> {
  return async (_dispatch, getState, { device }) => {
    const { userRules, siteRulesBySystemId } = selectSoundRules(getState());
    const rules = [userRules, ...Object.values(siteRulesBySystemId)].flat();
    const usedPaths = new Set(rules.map(rule => rule.file?.path));
    for (const { file } of candidates) {
      if (file && !usedPaths.has(file.path)) await device.files.deletePath(file.path);
    }
  };
}

/** Removes `oldRule`, and adds `newRule` in place of any rule for the same alarms. */
export function replaceUserRule(
  oldRule: SoundRule | undefined,
  newRule: SoundRule | undefined,
): AppThunk<SoundRulesState> {
  return async (dispatch, getState) => {
    const previousRules = selectSoundRules(getState()).userRules;
    const removedKeys = [oldRule, newRule].map(rule => rule && getRuleKey(rule));
    const keptRules = previousRules.filter(rule => !removedKeys.includes(getRuleKey(rule)));
    await dispatch(updateSoundRules({ userRules: newRule ? [...keptRules, newRule] : keptRules }));
    await dispatch(deleteUnusedFiles(previousRules));
  };
}
