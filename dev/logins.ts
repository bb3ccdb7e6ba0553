export const TEST_PASSWORD = 'plugturn-dev';

export const TEST_LOGINS = {
  member: { name: 'Ana Souza', email: 'ana@example.com', about: 'Member, with history' },
  admin: { name: 'Helena Prado', email: 'helena@example.com', about: 'Administrator' },
  neighbour: { name: 'Bruno Lima', email: 'bruno@example.com', about: 'Member, charging now' },
  blocked: { name: 'Caio Nunes', email: 'caio@example.com', about: 'Member, blocked' },
  pending: { name: 'Marta Reis', email: 'marta@example.com', about: 'Waiting for approval' },
  newcomer: { name: 'Nina Alves', email: 'nina@example.com', about: 'Belongs nowhere' },
};
