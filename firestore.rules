rules_version = '2';

// Whatever is not allowed here is denied. A person writes two things: the profile fields of their
// own user, and `readAt` on their own notices. The server writes everything else, roles above all.
service cloud.firestore {
  match /databases/{database}/documents {
    function read(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // The sign-in by code that set the cut-off may fall in the same second.
    function isCurrentSession(user) {
      let token = request.auth.token;
      let cutoff = user.get('sessionCutoff', 0);
      return token.auth_time > cutoff
        || (token.auth_time == cutoff && token.firebase.sign_in_provider == 'custom');
    }

    function hasProfile() {
      return request.auth != null && isCurrentSession(read('users', request.auth.uid));
    }

    function isOwner() {
      return hasProfile() && resource.data.userId == request.auth.uid;
    }

    function hasRole(condoId, roles) {
      let membership = read('memberships', condoId + '_' + request.auth.uid);
      return hasProfile() && membership.status == 'approved' && membership.role in roles;
    }

    function isMember(condoId) {
      return hasRole(condoId, ['member', 'admin']);
    }

    function isAdmin(condoId) {
      return hasRole(condoId, ['admin']);
    }

    // For ids of the form {condoId}_{uid}, so that a person can learn that theirs does not exist.
    function isOwnKey(key) {
      return hasProfile() && key == key.split('_')[0] + '_' + request.auth.uid;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, limit) {
      return value is string && value.trim().size() > 0 && value.size() <= limit;
    }

    function isProfile(user) {
      return isText(user.name, 80)
        && (user.plate == null || isText(user.plate, 16))
        && user.language in ['en', 'pt']
        && user.toggles.keys().toSet() == resource.data.toggles.keys().toSet()
        && user.toggles.values().hasOnly([true, false]);
    }

    match /users/{userId} {
      allow get: if request.auth.uid == userId
        && (resource == null || isCurrentSession(resource.data));
      allow update: if request.auth.uid == userId
        && isCurrentSession(resource.data)
        && changesOnly(['name', 'plate', 'language', 'toggles'])
        && isProfile(request.resource.data);
    }

    match /notifications/{id} {
      allow read: if isOwner();
      allow update: if isOwner()
        && changesOnly(['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    match /condominiums/{condoId} {
      allow get: if isMember(condoId);
    }
    match /rules/{condoId} {
      allow get: if isMember(condoId);
    }
    match /stations/{id} {
      allow read: if isMember(resource.data.condoId);
    }
    match /chargers/{id} {
      allow read: if isMember(resource.data.condoId);
    }
    match /occupancy/{id} {
      allow read: if isMember(resource.data.condoId);
    }

    match /memberships/{key} {
      allow get: if isOwnKey(key);
      allow read: if isOwner() || isAdmin(resource.data.condoId);
    }
    match /blocks/{key} {
      allow get: if isOwnKey(key);
      allow read: if isOwner() || isAdmin(resource.data.condoId);
    }
    match /reservations/{id} {
      allow read: if isOwner() || isAdmin(resource.data.condoId);
    }
    match /queueEntries/{id} {
      allow read: if isOwner() || isAdmin(resource.data.condoId);
    }
    match /problems/{id} {
      allow read: if isOwner() || isAdmin(resource.data.condoId);
    }

    match /inviteCodes/{code} {
      allow read: if isAdmin(resource.data.condoId);
    }
    match /chargerCodes/{id} {
      allow read: if isAdmin(resource.data.condoId);
    }
    match /activity/{id} {
      allow read: if isAdmin(resource.data.condoId);
    }
  }
}
