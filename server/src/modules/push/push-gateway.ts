export interface PushGateway {
  send(userId: string, payload: object): Promise<unknown>;
}
