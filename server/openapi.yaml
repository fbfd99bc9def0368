openapi: 3.0.3
info:
  title: Sorrel API
  version: 1.0.0
  description: Every path is listed here and defined in its feature's file under openapi/.
security:
  - bearerAuth: []
paths:
  /health:
    $ref: openapi/health.yaml#/paths/health
  /auth/anonymous:
    $ref: openapi/accounts.yaml#/paths/anonymous
  /me:
    $ref: openapi/accounts.yaml#/paths/me
  /auth/email/request:
    $ref: openapi/accounts.yaml#/paths/emailRequest
  /auth/email/verify:
    $ref: openapi/accounts.yaml#/paths/emailVerify
  /auth/upgrade:
    $ref: openapi/accounts.yaml#/paths/upgrade
  /auth/sign-out:
    $ref: openapi/accounts.yaml#/paths/signOut
  /me/export:
    $ref: openapi/accounts.yaml#/paths/export
  /me/deletion-preview:
    $ref: openapi/accounts.yaml#/paths/deletionPreview
  /auth/merge:
    $ref: openapi/accounts.yaml#/paths/merge
  /me/storage-mode:
    $ref: openapi/sync.yaml#/paths/storageMode
  /sync/status:
    $ref: openapi/sync.yaml#/paths/status
  /sync/settings:
    $ref: openapi/sync.yaml#/paths/settings
  /sync/day-logs:
    $ref: openapi/sync.yaml#/paths/dayLogs
  /sync/birth-controls:
    $ref: openapi/sync.yaml#/paths/birthControls
  /sync/doses:
    $ref: openapi/sync.yaml#/paths/doses
  /sync/timers:
    $ref: openapi/sync.yaml#/paths/timers
  /sync/reminders:
    $ref: openapi/sync.yaml#/paths/reminders
  /sync/assistant-messages:
    $ref: openapi/sync.yaml#/paths/assistantMessages
  /sync/shares:
    $ref: openapi/shares.yaml#/paths/ownerShares
  /shares:
    $ref: openapi/shares.yaml#/paths/viewerShares
  /shares/{shareId}:
    $ref: openapi/shares.yaml#/paths/viewerShare
  /sync/shares/{shareId}:
    $ref: openapi/shares.yaml#/paths/ownerShare
  /sync/shares/{shareId}/calendar:
    $ref: openapi/shares.yaml#/paths/ownerShareCalendar
  /sync/shares/{shareId}/invite:
    $ref: openapi/shares.yaml#/paths/ownerShareInvite
  /assistant/messages:
    $ref: openapi/assistant.yaml#/paths/messages
  /assistant/assessment:
    $ref: openapi/assistant.yaml#/paths/assessment
  /pharmacies:
    $ref: openapi/pharmacies.yaml#/paths/pharmacies
  /admin/pharmacies:
    $ref: openapi/pharmacies.yaml#/paths/adminPharmacies
  /admin/pharmacies/{pharmacyId}:
    $ref: openapi/pharmacies.yaml#/paths/adminPharmacy
  /consult-offer:
    $ref: openapi/consults.yaml#/paths/offer
  /consults:
    $ref: openapi/consults.yaml#/paths/consults
  /consults/{consultId}:
    $ref: openapi/consults.yaml#/paths/consult
  /consults/{consultId}/messages:
    $ref: openapi/consults.yaml#/paths/messages
  /consults/{consultId}/pharmacy:
    $ref: openapi/consults.yaml#/paths/pharmacy
  /consults/{consultId}/refund:
    $ref: openapi/consults.yaml#/paths/refund
  /consults/{consultId}/wait:
    $ref: openapi/consults.yaml#/paths/wait
  /admin/consults:
    $ref: openapi/consults.yaml#/paths/adminConsults
  /admin/consults/{consultId}/refund:
    $ref: openapi/consults.yaml#/paths/adminRefund
  /doctor/queue:
    $ref: openapi/doctors.yaml#/paths/queue
  /doctor/formulary:
    $ref: openapi/doctors.yaml#/paths/formulary
  /doctor/consults:
    $ref: openapi/doctors.yaml#/paths/consults
  /doctor/consults/{consultId}/claim:
    $ref: openapi/doctors.yaml#/paths/claim
  /doctor/consults/{consultId}/release:
    $ref: openapi/doctors.yaml#/paths/release
  /doctor/consults/{consultId}/close:
    $ref: openapi/doctors.yaml#/paths/close
  /doctor/consults/{consultId}/prescriptions:
    $ref: openapi/doctors.yaml#/paths/prescriptions
  /doctor/prescriptions/{prescriptionId}:
    $ref: openapi/doctors.yaml#/paths/prescription
  /doctor/prescriptions/{prescriptionId}/sent:
    $ref: openapi/doctors.yaml#/paths/prescriptionSent
  /products:
    $ref: openapi/products.yaml#/paths/products
  /products/{productId}:
    $ref: openapi/products.yaml#/paths/product
  /admin/products:
    $ref: openapi/products.yaml#/paths/adminProducts
  /admin/products/{productId}:
    $ref: openapi/products.yaml#/paths/adminProduct
  /admin/products/{productId}/restock:
    $ref: openapi/products.yaml#/paths/restock
  /orders:
    $ref: openapi/orders.yaml#/paths/orders
  /orders/{orderId}:
    $ref: openapi/orders.yaml#/paths/order
  /orders/{orderId}/cancel:
    $ref: openapi/orders.yaml#/paths/cancel
  /admin/orders:
    $ref: openapi/orders.yaml#/paths/adminOrders
  /admin/orders/{orderId}:
    $ref: openapi/orders.yaml#/paths/adminOrder
  /admin/orders/{orderId}/status:
    $ref: openapi/orders.yaml#/paths/adminStatus
  /admin/orders/{orderId}/refund:
    $ref: openapi/orders.yaml#/paths/adminRefund
  /payments/{paymentId}/settle:
    $ref: openapi/payments.yaml#/paths/settle
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
