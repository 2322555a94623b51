import { v4 as createUuid } from 'uuid';
import {
  selectSoundRules,
  updateSoundRules,
  type SoundRule,
  type SoundRulesState,
} from '../../../entities/sound-rule';
import {
  runForEachSystem,
  selectSystem,
  watchSiteData,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { ApiError, systemSignedOut } from '../../../shared/api';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { storeSoundFile, type StoredSound } from './importSoundFile';
import { deleteUnusedFiles } from './userRules';

type State = SoundRulesState & SystemsState & ConnectionsState;

const selectSiteRules = (state: State, systemId: string) =>
  selectSoundRules(state).siteRulesBySystemId[systemId] ?? [];

function replaceSiteRules(systemId: string, rules: SoundRule[]): AppThunk<State> {
  return async (dispatch, getState) => {
    const previousRules = selectSiteRules(getState(), systemId);
    if (previousRules.length === 0 && rules.length === 0) return;
    const { siteRulesBySystemId } = selectSoundRules(getState());
    await dispatch(
      updateSoundRules({ siteRulesBySystemId: { ...siteRulesBySystemId, [systemId]: rules } }),
    );
    await dispatch(deleteUnusedFiles(previousRules));
  };
}

/** A stored file is named after its hash, so an unchanged one is not downloaded again. */
function getSiteSound(
  systemId: string,
  { name, hash }: { name: string; hash: string },
  knownRules: SoundRule[],
): AppThunk<State, Promise<StoredSound>> {
  return async (dispatch, _getState, { api, device }) => {
    const basePath = `sounds/site/${encodeURIComponent(hash)}`;
    const knownRule = knownRules.find(rule => rule.fileUri && rule.file?.path.startsWith(basePath));
    if (knownRule?.file) return { file: { ...knownRule.file, name }, fileUri: knownRule.fileUri };

    const source = api.getSource(systemId, `/sound-files?hash=${encodeURIComponent(hash)}`);
    if (!source) throw new ApiError('unreachable', `No usable address for systemId ${systemId}`);
    const temporaryPath = `sounds/${createUuid()}`;
    await device.fileCache.downloadFile(source, temporaryPath).catch(error => {
      // watchSiteData retries after an ApiError.
      throw new ApiError('unreachable', `Download of sound file ${hash} failed: ${error}`);
    });
    const sound = await dispatch(storeSoundFile(temporaryPath, basePath, name));
    if (typeof sound === 'string') throw new Error(`Sound file ${hash} is ${sound}`);
    return sound;
  };
}

/** The cached rules stay in use until every file of the new ones has arrived. */
function refreshSiteRules(systemId: string): AppThunk<State> {
  return async (dispatch, getState, { api }) => {
    const system = selectSystem(getState(), systemId);
    if (!system || system.user.isGuest) return;
    const response = await api.request(systemId, 'get', '/sound-rules', { isLowPriority: true });
    const rules: SoundRule[] = [];
    for (const { file, ...rule } of response.rules) {
      const knownRules = [...selectSiteRules(getState(), systemId), ...rules];
      const sound = file && (await dispatch(getSiteSound(systemId, file, knownRules)));
      rules.push({ ...rule, ...sound });
    }
    if (selectSystem(getState(), systemId)?.profile.siteVersion !== system.profile.siteVersion) {
      return;
    }
    await dispatch(replaceSiteRules(systemId, rules));
  };
}

export function startSiteSoundSync(): ProcessThunk<State> {
  return dispatch =>
    combineUnsubscribes(
      dispatch(
        runForEachSystem<State>(({ id }) =>
          watchSiteData(id, () => dispatch(refreshSiteRules(id))),
        ),
      ),
      dispatch(
        watchAction(systemSignedOut, ({ payload }) =>
          dispatch(replaceSiteRules(payload.systemId, [])),
        ),
      ),
    );
}
