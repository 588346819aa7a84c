/** Creates two employees and their direct conversation. `sendText` writes as the colleague. */
export async function createDirectConversation(createEmployee, colleagueValues = { name: 'Morgan Blanc' }) {
  const [employee, colleague] = [await createEmployee(), await createEmployee(colleagueValues)];
  const { id } = await colleague.post('/conversations', { memberIds: [employee.id] });
  const sendText = (text) => colleague.post('/messages', { conversationId: id, text });
  return { id, path: `/conversations/${id}`, employee, colleague, sendText };
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function createDocumentFile(byteSize, name = 'plans.pdf') {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(byteSize, '%PDF-1.7\n') };
}
