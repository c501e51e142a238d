import { useEffect } from 'react';
import { suggestName } from '~/client/account/suggest-name';
import { type Me, type MePatch, type ProfileInput, profileInputSchema } from '~/protocol/profile';
import { type SchemaForm, useSchemaForm } from '~/src/hooks/forms/useSchemaForm';

const valuesOf = ({ displayName, title, company, email }: Me): ProfileInput => ({
  displayName: displayName ?? suggestName(email),
  title: title ?? '',
  company: company ?? '',
});

/** `save` gets only the fields that were edited here. The others follow `me`, which another screen or device may change. */
export function useProfileForm(
  me: Me,
  save: (edits: MePatch) => Promise<Me>,
): SchemaForm<ProfileInput, ProfileInput> {
  const schemaForm = useSchemaForm(profileInputSchema, valuesOf(me), async (values) => {
    const edited = <Name extends keyof ProfileInput>(name: Name): ProfileInput[Name] | undefined =>
      form.getFieldState(name).isDirty ? values[name] : undefined;
    const saved = await save({
      displayName: me.displayName === null ? values.displayName : edited('displayName'),
      title: edited('title'),
      company: edited('company'),
    });
    form.reset(valuesOf(saved));
  });
  const form: SchemaForm<ProfileInput, ProfileInput>['form'] = schemaForm.form;
  // The form tracks which fields are edited only once this has been read.
  void form.formState.dirtyFields;
  useEffect(() => form.reset(valuesOf(me), { keepDirtyValues: true }), [form, me]);
  return schemaForm;
}
