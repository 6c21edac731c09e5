openapi: 3.0.3
info:
  title: Porelight API
  version: 1.0.0
paths:
  /auth/anonymous:
    post:
      operationId: signInAnonymously
      description: Returns the credentials of the device's account, which is created
        on first use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: getHealth
      description: Responds with 200 when the database answers, and with 503 otherwise.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /labels/read:
    post:
      operationId: readLabel
      description: Returns the ingredient list in a photo. The photo is read in memory
        and discarded.
      tags:
      - labels
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LabelPhotoRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LabelReading'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid` or `invalid_photo`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`photo_too_large`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`blurred` or `too_dark`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled` or `reader_busy`'
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    delete:
      operationId: deleteCurrentUser
      description: Deletes the account, its token and its overrides.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /products:
    get:
      operationId: getProductByBarcode
      description: Returns the product with the barcode, or 404.
      parameters:
      - in: query
        name: barcode
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{8,14}$
        description: A UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14 code.
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogueProduct'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /products/{id}/alternatives:
    get:
      operationId: getAlternatives
      description: Returns popular products of the same type, which the device scores
        and filters.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlternativesResponse'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /products/{id}/override:
    put:
      operationId: putOverride
      description: |-
        Stores the user's ingredients for a catalogue product or a product of their own.

        An older `editedAt` never replaces a newer one. The response is the stored override.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OverrideInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngredientOverride'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteOverride
      description: Deletes the user's override, if there is one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /products/search:
    get:
      operationId: searchProducts
      description: Searches by name, brand, product type or barcode.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - food
          - skincare
          type: string
          minLength: 1
        description: '`food` includes drinks.'
      - in: query
        name: offset
        schema:
          type: integer
          minimum: 0
        description: The `nextOffset` of the previous page.
      - in: query
        name: q
        schema:
          type: string
          minLength: 2
          maxLength: 200
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResponse'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AlternativesResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CatalogueProduct'
      required:
      - results
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: A stable identifier, such as `not_found`.
        detail:
          type: string
          description: A description for developers.
      required:
      - code
      - detail
    CatalogueProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
        barcode:
          type: string
          nullable: true
          description: A GTIN, padded to 14 digits.
        name:
          type: string
        brand:
          type: string
          nullable: true
        category:
          $ref: '#/components/schemas/ProductCategory'
        productType:
          type: string
          nullable: true
          description: 'Lower-case display text: `soft drink`.'
        ingredientsText:
          type: string
        glycemicLoad:
          type: number
          format: double
          nullable: true
          description: Per serving.
        isGlycemicLoadEstimated:
          type: boolean
        sugars_g:
          type: number
          format: double
          nullable: true
          description: Per 100 g or 100 ml.
        dataSource:
          allOf:
          - $ref: '#/components/schemas/DataSource'
          description: '`starter` is a typical recipe; `sample` is a fictional development
            product.'
      required:
      - barcode
      - brand
      - category
      - dataSource
      - glycemicLoad
      - id
      - ingredientsText
      - isGlycemicLoadEstimated
      - name
      - productType
      - sugars_g
    Credentials:
      type: object
      properties:
        token:
          type: string
        userId:
          type: string
          format: uuid
      required:
      - token
      - userId
    DataSource:
      enum:
      - open_food_facts
      - open_beauty_facts
      - usda
      - starter
      - sample
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    IngredientOverride:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        ingredients:
          type: array
          items:
            type: string
        editedAt:
          type: string
          format: date-time
        name:
          type: string
          nullable: true
        brand:
          type: string
          nullable: true
        category:
          allOf:
          - $ref: '#/components/schemas/ProductCategory'
          nullable: true
        barcode:
          type: string
          nullable: true
      required:
      - barcode
      - brand
      - category
      - editedAt
      - ingredients
      - name
      - productId
    LabelPhotoRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
          description: A JPEG, PNG, WebP or HEIC image of at most 15 MB and 50 megapixels.
      required:
      - photo
    LabelReading:
      type: object
      properties:
        ingredients:
          type: array
          items:
            type: string
          description: The top-level ingredients in printed order; a compound keeps
            its bracketed parts. Empty when the photo shows no ingredient list.
      required:
      - ingredients
    OverrideInputRequest:
      type: object
      properties:
        ingredients:
          type: array
          items:
            type: string
            minLength: 1
          description: At most 20000 characters in total.
          maxItems: 300
        editedAt:
          type: string
          format: date-time
        name:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
        brand:
          type: string
          nullable: true
          maxLength: 200
        category:
          allOf:
          - $ref: '#/components/schemas/ProductCategory'
          nullable: true
        barcode:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{8,14}$
      required:
      - editedAt
      - ingredients
    ProductCategory:
      enum:
      - food
      - drink
      - skincare
      type: string
    SearchResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CatalogueProduct'
        correctedQuery:
          type: string
          nullable: true
        nextOffset:
          type: integer
          nullable: true
      required:
      - correctedQuery
      - nextOffset
      - results
    SignInRequest:
      type: object
      properties:
        deviceId:
          type: string
          format: uuid
      required:
      - deviceId
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
