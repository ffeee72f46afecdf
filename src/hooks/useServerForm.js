import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { parseTypedUrl, readUrlLogin } from '../services/servers/serverAddress';
import {
  buildFormValues,
  buildServerDraft,
  serverSchema,
} from '../services/servers/serverForm';
import { saveServer } from '../services/servers/serverRegistry';
import testConnection from '../services/servers/testConnection';
import useRuntime from './useRuntime';

/** The server editor's state. `saved` is `{ server, credential }`, both null when adding. */
export default function useServerForm(saved) {
  const runtime = useRuntime();
  const form = useForm({
    defaultValues: buildFormValues(saved),
    resolver: yupResolver(serverSchema),
    context: saved,
  });
  const connectionTest = useMutation({
    mutationFn: values =>
      testConnection(runtime.device, buildServerDraft(values, saved)),
  });
  const save = useMutation({
    mutationFn: values =>
      saveServer(runtime, buildServerDraft(values, saved), saved.server),
  });

  // A test result describes the values that were tested.
  const { reset: resetConnectionTest } = connectionTest;
  useEffect(
    () => form.watch(resetConnectionTest).unsubscribe,
    [form, resetConnectionTest],
  );

  function moveLoginOutOfUrl() {
    const url = parseTypedUrl(form.getValues('url'));
    const login = readUrlLogin(url);
    if (!login || form.getValues('kind') === 'hosted') {
      return;
    }
    form.setValue('url', url.origin + url.pathname);
    if (['none', 'basic'].includes(form.getValues('authMethod'))) {
      Object.entries({ authMethod: 'basic', ...login }).forEach(
        ([name, value]) => form.setValue(name, value),
      );
    }
  }

  function submitTo(mutation) {
    moveLoginOutOfUrl();
    return form.handleSubmit(values => mutation.mutate(values))();
  }

  return {
    form,
    connectionTest,
    save,
    submitTest: () => submitTo(connectionTest),
    submitSave: () => submitTo(save),
  };
}
