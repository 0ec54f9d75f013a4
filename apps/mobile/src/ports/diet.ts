export interface DietPorts {}
