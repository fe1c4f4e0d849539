import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import {
  countNameCharacters,
  findNameProblem,
  MAX_NAME_LENGTH,
  normalizeName,
  type LearnerDetails,
} from '../../progress/learners';
import type { AvatarColor } from '../../types/records';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { LanguageOptions } from '../common/LanguageOptions';
import { TextField } from '../common/TextField';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenScroll } from '../layout/ScreenScroll';
import { ColorPicker } from './ColorPicker';
import { FormField } from './FormField';
import { GradePicker } from './GradePicker';

type FormValues = LearnerDetails & { avatarColor?: AvatarColor };

type FormDraft = Omit<FormValues, 'grade'> & Partial<Pick<FormValues, 'grade'>>;

interface LearnerFormProps {
  title: string;
  /** The color field shows only when this has a color. */
  initialValues: FormDraft;
  onSave: (values: FormValues) => void;
  children?: ReactNode;
}

export function LearnerForm({
  title,
  initialValues,
  onSave,
  children,
}: LearnerFormProps) {
  const { translate, isPhoneLandscape } = useDisplay();
  const [draft, setDraft] = useState(initialValues);
  const [wasSubmitted, setSubmitted] = useState(false);
  const leaving = useLeaveConfirmation(
    JSON.stringify(draft) !== JSON.stringify(initialValues),
  );
  const updateDraft = (changes: Partial<FormDraft>) =>
    setDraft(current => ({ ...current, ...changes }));
  const nameProblem = findNameProblem(draft.name);
  const nameError =
    nameProblem && (wasSubmitted || nameProblem === 'tooLong')
      ? translate(`form.${nameProblem}`, {
          limit: MAX_NAME_LENGTH,
          count: countNameCharacters(draft.name),
        })
      : undefined;

  function submitForm() {
    setSubmitted(true);
    if (!nameProblem && draft.grade) {
      leaving.allowLeaving();
      onSave({ ...draft, name: normalizeName(draft.name), grade: draft.grade });
    }
  }

  // Above the keyboard of a phone in landscape, fixed bars would leave no height for the name field.
  const hasFixedBars = !isPhoneLandscape;
  const saveButton = (
    <Button
      variant="main"
      label={translate('common.save')}
      style={styles.save}
      onPress={submitForm}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <Screen>
        {hasFixedBars && <ScreenHeader title={title} />}
        <ScreenScroll>
          {!hasFixedBars && (
            <ScreenHeader title={title}>{saveButton}</ScreenHeader>
          )}
          <FormField label={translate('form.name')} error={nameError}>
            <TextField
              label={translate('form.name')}
              placeholder={translate('form.namePlaceholder')}
              defaultValue={initialValues.name}
              autoCapitalize="words"
              returnKeyType="done"
              hasError={nameError !== undefined}
              onChangeText={name => updateDraft({ name })}
            />
          </FormField>
          <FormField
            label={translate('form.grade')}
            error={
              wasSubmitted && !draft.grade
                ? translate('form.noGrade')
                : undefined
            }
          >
            <GradePicker
              gradeId={draft.grade}
              onSelect={grade => updateDraft({ grade })}
            />
          </FormField>
          <FormField label={translate('form.language')}>
            <LanguageOptions
              language={draft.language}
              onSelect={language => updateDraft({ language })}
            />
          </FormField>
          {draft.avatarColor && (
            <FormField label={translate('form.color')}>
              <ColorPicker
                selectedColor={draft.avatarColor}
                onSelect={avatarColor => updateDraft({ avatarColor })}
              />
            </FormField>
          )}
          {children}
        </ScreenScroll>
        {hasFixedBars && saveButton}
      </Screen>
      {leaving.isAsking && (
        <ConfirmDialog
          isDestructive
          title={translate('form.discardTitle')}
          message={translate('form.discardMessage')}
          confirmLabel={translate('form.discard')}
          cancelLabel={translate('form.keepEditing')}
          onConfirm={leaving.confirmLeaving}
          onCancel={leaving.cancelLeaving}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  save: { minWidth: 112 },
  form: { flex: 1 },
});
