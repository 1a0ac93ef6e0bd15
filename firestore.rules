rules_version = '2';

// Whatever no rule allows is denied. The server writes through the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives a dismissal, so every rule reads the membership document.
    function getMembership() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember(businessId) {
      return request.auth != null && getMembership().businessId == businessId;
    }

    function isManager(businessId) {
      return isMember(businessId) && getMembership().role in ['manager', 'owner'];
    }

    function isMemberWithId(userId) {
      return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isValidPreferences(preferences) {
      return preferences is map
        && preferences.keys().hasOnly(['needs_person', 'customer_reply', 'call', 'team_message',
          'notice', 'till_request', 'minutes', 'assistant_task'])
        && preferences.values().hasOnly([true, false]);
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // A direct channel's id is its two user ids, in ascending order, joined by a dot.
    function isChannelMember(channelId) {
      let memberIds = channelId.split('[.]');
      return channelId == 'shop' || (
        memberIds.size() == 2
        && channelId == memberIds[0] + '.' + memberIds[1]
        && memberIds[0] < memberIds[1]
        && request.auth.uid in memberIds);
    }

    function isColleagueInBusiness(channelId, businessId) {
      let colleagueId = channelId.split('[.]').removeAll([request.auth.uid])[0];
      return get(/databases/$(database)/documents/users/$(colleagueId)).data.businessId == businessId;
    }

    function hasMessageFields(message, fieldsOfKind) {
      return message.keys().toSet()
        == ['id', 'channelId', 'authorId', 'kind', 'text', 'sentAt'].concat(fieldsOfKind).toSet();
    }

    function hasMedia(message, mediaKey, maxMegabytes, contentTypePattern, fieldsOfKind) {
      return hasMessageFields(message, ['mediaKey', 'mediaBytes', 'contentType'].concat(fieldsOfKind))
        && message.mediaKey == mediaKey
        && isIntBetween(message.mediaBytes, 1, maxMegabytes * 1024 * 1024)
        && message.contentType.matches(contentTypePattern)
        && isText(message.text, 0, 4000);
    }

    // The limits are those of contracts/team.
    function isValidMessageContent(message, mediaKey) {
      return (message.kind == 'text'
          && hasMessageFields(message, [])
          && isText(message.text, 1, 4000))
        || (message.kind == 'photo'
          && hasMedia(message, mediaKey, 10, 'image/(jpeg|png|webp|gif)', ['width', 'height'])
          && isIntBetween(message.width, 0, 65535)
          && isIntBetween(message.height, 0, 65535))
        || (message.kind == 'voice'
          && hasMedia(message, mediaKey, 25, 'audio/[a-z0-9]{1,20}', ['durationSec', 'waveform'])
          && isIntBetween(message.durationSec, 1, 300)
          && message.waveform.matches('[0-9]{28}'))
        || (message.kind == 'file'
          && hasMedia(message, mediaKey, 25, '.{1,255}', ['fileName'])
          && isText(message.fileName, 1, 255));
    }

    match /users/{userId} {
      // A user may read their own document even if it is absent: that is the membership check.
      allow get: if isUser(userId);
      allow read: if isMember(resource.data.businessId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['displayName', 'notificationPreferences'])
        && isText(request.resource.data.displayName, 1, 80)
        && isValidPreferences(request.resource.data.notificationPreferences);

      match /assistantMessages/{messageId} {
        allow read: if isMemberWithId(userId);
      }

      match /assistantTasks/{taskId} {
        allow read: if isMemberWithId(userId);
      }

      match /readMarkers/{channelId} {
        allow read: if isMemberWithId(userId);
        allow create, update: if isMemberWithId(userId)
          && isChannelMember(channelId)
          && request.resource.data.keys().hasOnly(['readUntilMs'])
          && request.resource.data.readUntilMs is number
          && (resource == null || request.resource.data.readUntilMs >= resource.data.readUntilMs);
      }

      match /notifications/{notificationId} {
        allow read: if isMemberWithId(userId);
      }
    }

    match /businesses/{businessId} {
      allow get: if isMember(businessId);

      match /notices/{noticeId} {
        allow read: if isMember(businessId);
      }

      match /callSessions/{callId} {
        allow read: if isMember(businessId) && request.auth.uid in resource.data.recipientIds;
      }

      match /teamChannels/{channelId} {
        allow get: if isMember(businessId) && isChannelMember(channelId);
        allow list: if isMember(businessId) && request.auth.uid in resource.data.memberIds;

        match /messages/{messageId} {
          allow read: if isMember(businessId) && isChannelMember(channelId);
          allow create: if isMember(businessId)
            && isChannelMember(channelId)
            && (channelId == 'shop' || isColleagueInBusiness(channelId, businessId))
            && messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
            && request.resource.data.id == messageId
            && request.resource.data.channelId == channelId
            && request.resource.data.authorId == request.auth.uid
            && request.resource.data.sentAt == request.time
            && isValidMessageContent(request.resource.data, ['businesses', businessId,
              'teamChannels', channelId, 'messages', messageId, request.auth.uid].join('/'));
        }
      }

      match /faqs/{faqId} {
        allow read: if isMember(businessId);
      }

      match /stockIntakes/{intakeId} {
        allow read: if isMember(businessId);
      }

      match /documents/{documentId} {
        // A listener on a document that was just deleted sees that it is gone, and not a refusal.
        allow get: if isMember(businessId) && resource == null;
        allow read: if isMember(businessId) && isUser(resource.data.ownerId);
      }

      match /receipts/{receiptId} {
        allow read: if isManager(businessId);
      }

      match /bookings/{bookingId} {
        allow read: if isManager(businessId);
      }

      match /stockItems/{itemId} {
        allow read: if isManager(businessId);
      }

      match /tillApprovals/{approvalId} {
        allow read: if isManager(businessId);
      }

      match /minutes/{minutesId} {
        // An absent document can be read, so that the phone can wait for it during an upload.
        allow get: if isMember(businessId) && resource == null;
        allow read: if isMember(businessId) && isUser(resource.data.ownerId);

        match /transcripts/{partIndex} {
          allow read: if isMember(businessId) && isUser(resource.data.ownerId);
        }
      }

      match /conversations/{conversationId} {
        allow read: if isMember(businessId);

        match /messages/{messageId} {
          allow read: if isMember(businessId);
        }
      }
    }
  }
}
