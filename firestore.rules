rules_version = '2';

// Whatever is not matched here is closed to every client, and only functions touch it.
service cloud.firestore {
  match /databases/{database}/documents {
    function profileOf(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data;
    }

    // A deleted user's token stays valid for an hour, so the profile has the last word.
    function isLive(uid) {
      return !('deletionRequestedAt' in profileOf(uid));
    }

    function isOwner(uid) {
      return request.auth.uid == uid
        && isLive(uid);
    }

    // A friendship's id is its two uids in order, so one look-up finds it.
    function isFriendOf(uid) {
      let me = request.auth.uid;
      let pair = me < uid ? me + '_' + uid : uid + '_' + me;
      return get(/databases/$(database)/documents/friendships/$(pair)).data.state == 'accepted'
        && isLive(me)
        && isLive(uid);
    }

    // Last write wins, and a fast clock cannot put a record out of others' reach.
    function isStamped() {
      let data = request.resource.data;
      return data.updatedAt is int
        && data.updatedAt <= request.time.toMillis() + 300000
        && (resource == null || resource.data.updatedAt <= data.updatedAt)
        && data.syncedAt == request.time;
    }

    function isOwnRecord(uid) {
      return isOwner(uid)
        && isStamped()
        && request.resource.data.userId == uid;
    }

    function holdsOnly(data, fields) {
      return data.keys().hasOnly(fields.concat(['userId', 'updatedAt', 'syncedAt']));
    }

    function isTombstone(data) {
      return holdsOnly(data, ['deleted'])
        && data.deleted == true;
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isImdbId(value) {
      return value.matches('tt[0-9]{7,10}');
    }

    // Rules cannot loop, so a list of any length is checked as one text.
    function areImdbIds(values) {
      return values.join(' ').matches('(tt[0-9]{7,10}( |$))*');
    }

    function isRecordId(value) {
      return value.matches('[A-Za-z0-9_-]{1,64}');
    }

    function isName(value) {
      return value.trim().size() >= 1
        && value.size() <= 40;
    }

    function isCount(value) {
      return value is int
        && value >= 1;
    }

    function isEntry(data, imdbId) {
      return holdsOnly(data, ['imdbId', 'status', 'addedAt', 'userRating', 'season', 'episode', 'finishedAt', 'watchedOn', 'note', 'imported', 'importedScore'])
        && data.imdbId == imdbId
        && data.status in ['watchlist', 'watching', 'watched']
        && data.addedAt is int
        && data.get('userRating', 1) in [1, 2, 3, 4, 5]
        && isCount(data.get('season', 1))
        && isCount(data.get('episode', 1))
        && data.get('finishedAt', 0) is int
        && isDay(data.get('watchedOn', '2000-01-01'))
        && data.get('note', '') is string
        && data.get('note', '').size() <= 500
        && data.get('imported', false) is bool
        && data.get('importedScore', 0) >= 0
        && data.get('importedScore', 0) <= 10;
    }

    function genres() {
      return ['Action', 'Adventure', 'Animation', 'Biography', 'Comedy', 'Crime', 'Documentary', 'Drama', 'Family', 'Fantasy', 'Film-Noir', 'Game Show', 'History', 'Horror', 'Music', 'Musical', 'Mystery', 'News', 'Reality', 'Romance', 'Sci-Fi', 'Short', 'Sport', 'Talk Show', 'Thriller', 'War', 'Western'];
    }

    function arePreferences(data) {
      return data.diff(resource.data).affectedKeys().hasOnly(['favouriteGenres', 'ownedServiceIds', 'country', 'countryChosen', 'timeZone', 'notifyRenewals', 'notifyRecommendations', 'updatedAt', 'syncedAt'])
        && data.favouriteGenres.hasOnly(genres())
        && data.favouriteGenres.toSet().size() == data.favouriteGenres.size()
        && data.favouriteGenres.size() >= 3
        && data.favouriteGenres.size() <= 10
        && data.ownedServiceIds.join(' ').matches('([a-z0-9][a-z0-9_-]{0,39}( |$))*')
        && data.ownedServiceIds.size() <= 100
        && data.country.matches('[A-Z]{2}')
        && data.countryChosen is bool
        && data.timeZone.matches('.{1,64}')
        && data.notifyRenewals is bool
        && data.notifyRecommendations is bool;
    }

    // 999.99 in the currency's minor units.
    function highestPrice(currency) {
      return currency in ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'] ? 999990
        : currency in ['BIF', 'CLP', 'DJF', 'GNF', 'ISK', 'JPY', 'KMF', 'KRW', 'PYG', 'RWF', 'UGX', 'VND', 'VUV', 'XAF', 'XOF', 'XPF'] ? 999
        : 99999;
    }

    function isSubscription(data, id) {
      return holdsOnly(data, ['id', 'serviceId', 'customName', 'price', 'currency', 'cycle', 'startDate', 'nextRenewal', 'status', 'remind'])
        && data.id == id
        && isRecordId(id)
        && data.keys().hasAny(['serviceId', 'customName'])
        && data.get('serviceId', 'a').matches('[a-z0-9][a-z0-9_-]{0,39}')
        && isName(data.get('customName', 'a'))
        && data.price is int
        && data.price >= 0
        && data.price <= highestPrice(data.currency)
        && data.currency.matches('[A-Z]{3}')
        && data.cycle in ['monthly', 'yearly']
        && isDay(data.startDate)
        && isDay(data.nextRenewal)
        && data.status in ['active', 'paused', 'cancelled']
        && data.remind is bool;
    }

    function isHiddenTitle(data, imdbId) {
      return holdsOnly(data, ['imdbId', 'hiddenAt'])
        && data.imdbId == imdbId
        && data.hiddenAt is int;
    }

    function hasPremium(uid) {
      let profile = profileOf(uid);
      return profile.isPremium
        && (!('premiumUntil' in profile) || profile.premiumUntil > request.time.toMillis());
    }

    function isList(data, id) {
      return holdsOnly(data, ['id', 'name', 'createdAt', 'deleted', 'items', 'removed'])
        && data.id == id
        && isRecordId(id)
        && (data.deleted || isName(data.name))
        && (data.deleted || data.createdAt is int)
        && areImdbIds(data.items.keys())
        && areImdbIds(data.removed.keys());
    }

    function isShelf(data) {
      return data.keys().hasOnly(['version', 'watching', 'watchlist', 'lastSaved'])
        && data.version == 1
        && data.watching is list
        && data.watching.size() <= 10000
        && data.watchlist is string
        && data.watchlist.size() <= 260000
        && data.lastSaved is list
        && data.lastSaved.size() <= 3;
    }

    match /recommendations/{id} {
      allow read: if isOwner(resource.data.toId);
    }

    match /{catalogue}/{id} {
      allow get: if catalogue in ['titles', 'services', 'availability', 'trendScores']
        && isLive(request.auth.uid);
    }

    match /users/{uid} {
      // Readable during deletion too, so that the app can say what is happening.
      allow get: if request.auth.uid == uid;
      allow update: if isOwner(uid)
        && isStamped()
        && arePreferences(request.resource.data);

      // Written by functions, for the owner's eyes.
      match /{fromServer}/{id} {
        allow read: if fromServer in ['contacts', 'reminders']
          && isOwner(uid);
      }

      // What friends may see of the library, whose own entries carry ratings and notes.
      match /shared/shelf {
        allow get: if isOwner(uid) || isFriendOf(uid);
        allow create, update: if isOwner(uid)
          && isShelf(request.resource.data);
      }

      match /subscriptions/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isOwnRecord(uid)
          && (isTombstone(request.resource.data) || isSubscription(request.resource.data, id));
      }

      // A device writes this and reads it back, to learn the time and that its login holds.
      match /sync/clock {
        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && request.resource.data == { 'syncedAt': request.time };
      }

      // The ids of the live lists, which rules could not otherwise count.
      // It changes by the one id in `touched`, and only together with that list.
      match /sync/lists {
        function idsBefore() {
          return (resource == null ? [] : resource.data.ids).toSet();
        }

        function isRegistry(data) {
          let touched = [data.touched].toSet();
          let watchlist = getAfter(/databases/$(database)/documents/users/$(uid)/watchlists/$(data.touched)).data;
          return data.keys().hasOnly(['ids', 'touched'])
            && data.ids.toSet().difference(touched) == idsBefore().difference(touched)
            && (data.touched in data.ids) == !watchlist.deleted
            && (data.ids.size() <= 3 || data.ids.size() <= idsBefore().size() || hasPremium(uid));
        }

        allow create, update: if isOwner(uid)
          && isRegistry(request.resource.data);
      }

      match /watchlists/{id} {
        function isRegistered() {
          return id in getAfter(/databases/$(database)/documents/users/$(uid)/sync/lists).data.ids;
        }

        // A lapsed Premium keeps what it has, and cannot add to it.
        function hasRoomFor(count) {
          return count <= 10000
            && (count <= 100 || hasPremium(uid) || count <= resource.data.items.size());
        }

        // `removed` names every title taken off the list, so friends read lists through a function.
        allow read: if isOwner(uid);
        allow create, update: if isOwnRecord(uid)
          && isList(request.resource.data, id)
          && isRegistered() == !request.resource.data.deleted
          && hasRoomFor(request.resource.data.items.size());
      }

      match /hiddenTitles/{imdbId} {
        allow read: if isOwner(uid);
        allow create, update: if isOwnRecord(uid)
          && isImdbId(imdbId)
          && (isTombstone(request.resource.data) || isHiddenTitle(request.resource.data, imdbId));
      }

      match /libraryEntries/{imdbId} {
        allow read: if isOwner(uid);
        allow create, update: if isOwnRecord(uid)
          && isImdbId(imdbId)
          && (isTombstone(request.resource.data) || isEntry(request.resource.data, imdbId));
      }
    }
  }
}
