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
