export type ChatParams = {
  Thread: { conversationId: string };
  TeenConversations: { minorId: string };
};
