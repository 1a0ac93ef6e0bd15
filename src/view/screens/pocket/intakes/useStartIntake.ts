import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { draftChanged } from '../../../../shared/redux/draftsSlice';
import { useAppDispatch } from '../../../../shared/redux/hooks';
import { usePickPage } from '../usePickPage';
import { getDraftDirectory, getDraftKey, type IntakeDraft } from './intakeDraft';
import { storeDraftPage } from './storeDraftPage';

/** Picks the first page, stores a draft with it and opens the review. */
export function useStartIntake() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { backend, device } = useServices();
  const { user } = useSession();

  return usePickPage(async photo => {
    const intakeId = createUuid();
    const draft: IntakeDraft = {
      id: intakeId,
      createdAtMs: backend.getServerTimeMs(),
      supplierName: '',
      pages: [await storeDraftPage(device.files, getDraftDirectory(user.id, intakeId), photo)],
      lines: [],
    };
    dispatch(draftChanged({ key: getDraftKey(intakeId), value: draft }));
    navigation.navigate('IntakeReview', { intakeId });
  });
}
